import type { Page } from '@playwright/test';

type Name = string | RegExp;

export const getButton = (page: Page, name: Name) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page: Page, name: Name) =>
  page.getByRole('textbox', { name, exact: true });

export const getHeading = (page: Page, name: Name) => page.getByRole('heading', { name });

export const getTab = (page: Page, name: Name) => page.getByRole('tab', { name });

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import nodePath from 'node:path';
import { Platform } from 'react-native';

import { ServicesContext } from '@/services/ServicesContext';
import { completeOnboarding, getSettings } from '@/useCases/settings';
import { createTestServices, type TestServices } from './createTestServices';
import './forbidConsoleErrors';
import './forbidNetwork';

const ROUTES_DIRECTORY = nodePath.resolve(__dirname, '../../src/app');

// The first render of a screen also transforms its modules.
configure({ asyncUtilTimeout: 30_000 });

interface RenderOptions<Services> {
  path?: string;
  services?: Services;
  /** Skips completeOnboarding, so that the first-run screen opens. */
  isFirstRun?: boolean;
}

/** Renders the real routes. Unlike expo-router's renderRouter, it keeps real timers for SQLite. */
export async function renderApp<Services extends TestServices = TestServices>({
  path = '/',
  services = createTestServices() as Services,
  isFirstRun = false,
}: RenderOptions<Services> = {}) {
  if (!isFirstRun) {
    const settings = await getSettings(services);
    if (!settings.isOnboarded) await completeOnboarding(services, settings);
  }
  const view = render(
    <ServicesContext value={services}>
      <ExpoRoot context={requireContext(ROUTES_DIRECTORY, true, /\.tsx$/)} location={path} />
    </ServicesContext>,
  );
  await screen.findAllByRole('button');
  return { services, unmount: view.unmount };
}

/** Waits for an enabled control with the accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export const pressTab = (name: string) =>
  pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');

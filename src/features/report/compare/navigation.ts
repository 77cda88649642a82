import { router } from 'expo-router';

export function openCompareList(setId: string): void {
  router.push(`/compare/${setId}`);
}

export function openComparison(setId: string, referenceSetId: string): void {
  router.push(`/compare/${setId}/${referenceSetId}`);
}

/** Replaces the current screen when the list is not below it, as after a report's own link. */
export function returnToCompareList(setId: string): void {
  router.dismissTo(`/compare/${setId}`);
}

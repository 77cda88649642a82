import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from './renderApp';

export async function searchLibrary(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Search exercises'), query);
}

/** Presses the row of the exercise with this name, in the open library. */
export async function pickExercise(name: string) {
  await searchLibrary(name);
  await pressControl(new RegExp(`^${name}, `));
}

/** Selects the exercises in order in the open library, and confirms with Add or Superset. */
export async function pickExercises(names: string[], { isSuperset = false } = {}) {
  for (const name of names) {
    await searchLibrary(name);
    await pressControl(`Add ${name}`);
  }
  await pressControl(isSuperset ? 'Superset' : `Add ${names.length}`);
}

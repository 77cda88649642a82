import { writeFileSync } from 'node:fs';

import { buildBundledModel, BUNDLED_MODEL_PATH } from './modelFiles';

writeFileSync(BUNDLED_MODEL_PATH, buildBundledModel());
console.log(`Wrote ${BUNDLED_MODEL_PATH}`);

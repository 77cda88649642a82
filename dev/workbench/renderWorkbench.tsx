import { createRoot } from 'react-dom/client';

import { Workbench } from './Workbench';

export function renderWorkbench(): void {
  createRoot(document.body.appendChild(document.createElement('main'))).render(<Workbench />);
}

import type { Root } from 'react-dom/client';

import App from '../../src/App';
import { prepareLaunch } from '../testing/launchOptions';
import { createPreviewServices } from './createPreviewServices';

/** The `launch` query parameter holds `LaunchOptions` as JSON. */
export async function renderPreviewApp(root: Root): Promise<void> {
  const services = createPreviewServices();
  const launchOptions = JSON.parse(new URLSearchParams(location.search).get('launch') ?? '{}');
  const initialState = await prepareLaunch(services, launchOptions);
  root.render(<App services={services} initialState={initialState} />);
}

import { createRoot } from 'react-dom/client';
import { createApp } from '../src/App';
import { acquireDatabaseLock } from './acquireDatabaseLock';
import { createPreviewServices } from './createPreviewServices';

async function startPreview(): Promise<void> {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('index.html has no element with the ID "root".');
  }
  const root = createRoot(container);

  await acquireDatabaseLock(() =>
    root.render(
      <p className="preview-notice">
        Schemaproof is open in another tab. Close that tab to continue here.
      </p>,
    ),
  );
  // Fonts and workers load before the first render, so that the app then needs no request.
  const [services] = await Promise.all([createPreviewServices(), loadFonts()]);
  // The browser tests fail on any request after this event.
  window.dispatchEvent(new Event('preview-started'));
  // React Navigation would replace the title with the name of each route.
  Object.defineProperty(document, 'title', { set: () => {} });
  const App = createApp(services);
  root.render(<App />);
}

async function loadFonts(): Promise<void> {
  await Promise.all(Array.from(document.fonts, font => font.load()));
}

startPreview();

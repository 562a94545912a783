import { createRoot } from 'react-dom/client';
import { loadFonts } from './loadFonts';
import { Shell } from './shell/Shell';

const MIN_SHELL_WIDTH_PX = 920;

async function startPreview(): Promise<void> {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with the id "root"');
  }
  await loadFonts();

  if (window.parent === window && window.innerWidth >= MIN_SHELL_WIDTH_PX) {
    createRoot(container).render(<Shell />);
  } else {
    const { startApp } = await import('./startApp');
    startApp(container);
  }
}

void startPreview();

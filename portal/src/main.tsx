import './configureZod';
import '@fontsource-variable/inter';
import './styles/base.css';
import './styles/controls.css';
import './styles/shell.css';
import './styles/content.css';
import './styles/tables.css';
import './styles/logbook.css';
import './styles/print.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router';

import { createPortalServices } from './data/portalServices';
import { PortalContext } from './data/usePortal';
import { routes } from './routes';
import { applyThemeVariables } from './ui/theme';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

const services = createPortalServices({
  serverUrl: window.location.origin,
  fetch: (request) => fetch(request),
  openWebSocket: (url) => new WebSocket(url),
  // The login ends with the tab, since the portal is often opened on a clinic's computer.
  tokenStorage: window.sessionStorage,
  onError: reportError,
});
const router = createBrowserRouter(routes, { basename: import.meta.env.BASE_URL });

applyThemeVariables();
createRoot(container).render(
  <StrictMode>
    <PortalContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </PortalContext>
  </StrictMode>,
);

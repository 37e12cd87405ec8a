import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router-dom';
import { ToastContainer } from 'react-toastify';
import { App } from './App.jsx';
import './i18n/index.js';
import './index.css';

const router = createBrowserRouter([{ path: '*', Component: App }], {
  basename: import.meta.env.BASE_URL.slice(0, -1),
});

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <RouterProvider router={router} />
    <ToastContainer position="bottom-right" hideProgressBar />
  </StrictMode>,
);

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router-dom';
import { ToastContainer } from 'react-toastify';
import { App } from './App.jsx';
import './i18n/index.js';
import './index.css';

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <BrowserRouter basename={import.meta.env.BASE_URL.slice(0, -1)}>
      <App />
    </BrowserRouter>
    <ToastContainer position="bottom-right" hideProgressBar />
  </StrictMode>,
);

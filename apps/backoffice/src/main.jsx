import { createRoot } from 'react-dom/client';
import { App } from './app/App';

const apiUrl = import.meta.env.VITE_API_URL ?? location.origin;

createRoot(document.getElementById('root')).render(<App apiUrl={apiUrl} />);

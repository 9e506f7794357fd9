import { createRoot } from 'react-dom/client';
import { DevelopmentPage } from './DevelopmentPage';

createRoot(document.getElementsByTagName('main')[0]).render(
  <DevelopmentPage />,
);

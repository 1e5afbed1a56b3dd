import './preview/declareReactNativeVersion';
import React from 'react';
import {createRoot} from 'react-dom/client';
import {createPreviewServices} from './preview/createPreviewServices';
import {loadFonts} from './preview/loadFonts';
import PreviewApp from './preview/PreviewApp';
import {parsePreviewOptions} from './preview/previewOptions';

const services = createPreviewServices(
  parsePreviewOptions(window.location.search),
);

await loadFonts();
createRoot(document.getElementById('phone')!).render(
  <PreviewApp services={services} />,
);

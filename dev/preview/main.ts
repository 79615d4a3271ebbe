import { createRoot } from 'react-dom/client';

// A wide window shows a phone frame, whose iframe loads this page again at the phone's size.
const hasPhoneFrame =
  window.self === window.top && matchMedia('(min-width: 940px) and (min-height: 500px)').matches;
const root = createRoot(document.getElementById('root')!);

if (hasPhoneFrame) {
  const { renderPhoneFrame } = await import('./frame/renderPhoneFrame');
  renderPhoneFrame(root);
} else {
  const { renderPreviewApp } = await import('./renderPreviewApp');
  await renderPreviewApp(root).catch(error =>
    root.render(`The preview cannot start; check its query parameters. ${error}`),
  );
}

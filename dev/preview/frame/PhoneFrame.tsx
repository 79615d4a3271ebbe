import type { ReactElement } from 'react';
import type { Root } from 'react-dom/client';

function PhoneFrame(): ReactElement {
  return <iframe title="Nanten" src={location.href} width={390} height={800} />;
}

export function renderPhoneFrame(root: Root): void {
  root.render(<PhoneFrame />);
}

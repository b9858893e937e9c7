import type { ReactElement } from 'react';
import './controls.css';

export function Notice({ message }: { message: string }): ReactElement {
  return (
    <main className="notice">
      <p>{message}</p>
      <button onClick={() => location.reload()}>Reload</button>
    </main>
  );
}

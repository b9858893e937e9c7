import { registerRootComponent } from 'expo';
import { createAppProps } from './src/adapters/index.ts';
import { App } from './src/app.tsx';

const appProps = createAppProps();

registerRootComponent(() => <App {...appProps} />);

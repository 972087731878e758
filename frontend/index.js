import { registerRootComponent } from 'expo';

import App from './App';
import deviceServices from './src/services/deviceServices';

registerRootComponent(() => <App services={deviceServices} />);

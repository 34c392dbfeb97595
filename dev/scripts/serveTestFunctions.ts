import { getParentEndpoints } from '../endpoints';
import { startFunctionsHost } from '../functionsHost/startFunctionsHost';

void startFunctionsHost(getParentEndpoints()).then(() => console.log('Test emulators are ready.'));

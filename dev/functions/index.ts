import { createFunctions } from '@/functions/src/createFunctions';
import { getParentEndpoints } from '../endpoints';
import { createDevServerServices } from '../server/createDevServerServices';

module.exports = createFunctions(createDevServerServices(getParentEndpoints()));

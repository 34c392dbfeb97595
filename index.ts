import { registerApp, registerConfigurationError } from '@/registerApp';
import { readConfiguration } from '@/shared/config/configuration';
import { createProductionServices } from '@/shared/services/productionServices';

const result = readConfiguration();

if (result.isComplete) {
  registerApp(createProductionServices(result.configuration));
} else {
  registerConfigurationError(result.missingVariables);
}

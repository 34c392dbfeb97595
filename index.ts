import { registerApp, registerConfigurationError } from '@/registerApp';
import { readConfiguration } from '@/shared/config/configuration';
import { captureUncaughtErrors } from '@/shared/errors/captureUncaughtErrors';
import { createProductionServices } from '@/shared/services/productionServices';

captureUncaughtErrors();

const result = readConfiguration();

if (result.isComplete) {
  registerApp(createProductionServices(result.configuration));
} else {
  registerConfigurationError(result.missingVariables);
}

// Gives hooks the device services that the entry point handed in.
import type { Services } from '../device/services';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<Services>('Services');

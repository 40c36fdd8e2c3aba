import type { Telemetry } from '@/services/core/Telemetry';
import { requiredContext } from './required';

export const [TelemetryContext, useTelemetry] = requiredContext<Telemetry>('telemetry');

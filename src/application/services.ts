import type { AlertOutput, PhaseNotifier } from '@domain/device/alert-ports';
import type { AppLifecycle, Connectivity, Device } from '@domain/device/device-ports';
import type { LocationSource } from '@domain/device/location-source';
import type { OpenDatabase } from '@domain/storage/database';
import type { Clock } from '@domain/time/clock';
import type { TipBilling } from '@domain/tips/tip-billing';
import type { FileFormats } from '@domain/transfer/file-formats';
import type { FilePicker, FileSharer } from '@domain/transfer/file-ports';
import type { WeatherSource } from '@domain/weather/weather-source';

/** Everything outside the app. An entry point supplies one implementation of each port. */
export interface Services {
  openDatabase: OpenDatabase;
  clock: Clock;
  createId: () => string;
  device: Device;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  locationSource: LocationSource;
  weatherSource: WeatherSource;
  alertOutput: AlertOutput;
  phaseNotifier: PhaseNotifier;
  fileFormats: FileFormats;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  tipBilling: TipBilling;
}

/** Everything that the app needs from the device. An entry point builds these and hands them to App. */
import type { ApiClient, ConnectionWatcher } from './api';
import type { HealthReader } from './health';
import type { ReminderService } from './reminder';
import type { KeyValueStore, TokenStore } from './storage';

export interface Services {
    api: ApiClient;
    health: HealthReader;
    reminders: ReminderService;
    storage: KeyValueStore;
    tokens: TokenStore;
    watchConnection: ConnectionWatcher;
}

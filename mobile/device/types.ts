import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { ClinicMapProps } from '@/device/mapTypes';
import type { PushService } from '@/device/pushTypes';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  /** The error's message must hold no personal data. */
  recordError(error: Error): void;
}

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `2027-02-12` or `09:00`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** What an entry point hands to the app: everything that works only on a phone. */
export interface DeviceServices {
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  pushService: PushService;
  openSystemSettings(): Promise<void>;
  deleteLocalFile(uri: string): void;
  ClinicMap: ComponentType<ClinicMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}

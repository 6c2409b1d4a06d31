import type { Language } from '@grade/domain/catalog/papers';
import { create } from 'zustand';
import { deviceStore } from '../platform/device-store';
import type { Scheme } from './tokens';

/** Choices that belong to the device, so they hold on the sign-in screen too. */
export interface Appearance {
  readonly language: Language | 'system';
  readonly scheme: Scheme | 'system';
}

const KEY = 'appearance';

export const useAppearance = create<Appearance>(() => ({
  language: 'system',
  scheme: 'system',
  ...JSON.parse(deviceStore.get(KEY) ?? '{}'),
}));

export function setAppearance(change: Partial<Appearance>): void {
  useAppearance.setState(change);
  deviceStore.set(KEY, JSON.stringify(useAppearance.getState()));
}

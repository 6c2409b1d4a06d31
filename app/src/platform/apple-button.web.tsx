import type { ReactElement } from 'react';
import type { AppleButtonProps } from './apple-button';

export const AppleButton = ({ plain }: AppleButtonProps): ReactElement => plain;

import type { ComponentType } from 'react';

/** Places that the entry file may fill with development tools. A release leaves them empty. */
export const slots: { UnderAlarm?: ComponentType } = {};

import type { ComponentType } from 'react';

/** The banner below a list screen. It sizes itself, so a banner without an ad leaves no gap. */
export type AdBanner = ComponentType;

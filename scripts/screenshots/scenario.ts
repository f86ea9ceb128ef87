import type { PreviewDriver } from '../../test/e2e/support/previewDriver';

export const LAYOUTS = {
  phone: { width: 390, height: 844, textScale: 1 },
  small: { width: 320, height: 568, textScale: 1 },
  'large-text': { width: 390, height: 844, textScale: 2 },
  tablet: { width: 820, height: 1_180, textScale: 1 },
  landscape: { width: 844, height: 390, textScale: 1 },
  'tablet-landscape': { width: 1_180, height: 820, textScale: 1 },
};
export type LayoutName = keyof typeof LAYOUTS;

export const COMPACT_LAYOUTS: LayoutName[] = ['small', 'large-text'];
/** On a phone only Viewer Live rotates. On a tablet every screen does. */
export const MAIN_LAYOUTS: LayoutName[] = [...COMPACT_LAYOUTS, 'tablet', 'tablet-landscape'];
export const ROTATING_LAYOUTS: LayoutName[] = [...COMPACT_LAYOUTS, 'landscape'];

export interface ScreenState {
  /** Also names the file. */
  caption: string;
  /** Leads here from the previous state of the scenario. */
  enter(preview: PreviewDriver): Promise<unknown>;
  /** A whole text or accessibility label that proves that the screen is in this state. */
  expectedText: string | RegExp;
  /** The layouts to capture besides `phone`. */
  layouts?: LayoutName[];
  /** Overrides the scenario's phone. */
  phone?: Scenario['phone'];
}

/** States that are visited in order, starting from two freshly installed phones. */
export interface Scenario {
  name: string;
  phone: 'camera' | 'viewer';
  states: ScreenState[];
  /** The message of an error that the scenario injects. Any other console error fails the run. */
  injectedErrorMessage?: string;
}

export function getFileName(scenarioName: string, caption: string, layout: LayoutName): string {
  const stateName = caption.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return `${scenarioName}-${stateName}${layout === 'phone' ? '' : `.${layout}`}.png`;
}

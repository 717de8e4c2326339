// Feed text is assigned to attributes and text nodes only, and so is never parsed as HTML.
import { getReadableTextColor } from '@/shared/lib/color';
import type { MapIconName, MapPin } from '@/shared/map/mapTypes';

import { ICON_PATHS } from './iconPaths';
import { getPinAppearance } from './pinAppearance';

export interface MarkerContent {
  className: string;
  label?: string;
  icon?: MapIconName;
  text?: string;
  fillColor?: string;
}

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function getPinContent(pin: MapPin, size: 'dot' | 'pill' | 'selected'): MarkerContent {
  const { kind, label } = pin;
  if (kind === 'origin' || kind === 'destination') return { className: `ring ${kind}`, label };
  const { icon, fillColor } = getPinAppearance(pin);
  // Incidents matter most when zoomed out, so they keep their icon.
  if (size === 'dot' && kind !== 'incident') return { className: 'dot', label, fillColor };
  const className = size === 'selected' ? 'pill selected' : `pill ${kind}`;
  return { className, label, icon, fillColor, text: pin.text ?? pin.count?.toString() };
}

export function renderContent(element: HTMLElement, content: MarkerContent): void {
  const shape = document.createElement('span');
  shape.className = `shape ${content.className}`;
  if (content.fillColor) {
    shape.style.backgroundColor = content.fillColor;
    shape.style.color = getReadableTextColor(content.fillColor);
  }
  if (content.icon) shape.append(createIcon(content.icon));
  if (content.text) {
    shape.classList.add('has-text');
    shape.append(content.text);
  }
  element.replaceChildren(shape);
  if (content.label) element.setAttribute('aria-label', content.label);
  else element.setAttribute('aria-hidden', 'true');
}

function createIcon(name: MapIconName): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  icon.setAttribute('viewBox', '0 0 24 24');
  path.setAttribute('d', ICON_PATHS[name]);
  icon.append(path);
  return icon;
}

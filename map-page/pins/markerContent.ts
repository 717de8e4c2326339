// Feed text is assigned to attributes and text nodes only, and so is never parsed as HTML.
import { getReadableTextColor } from '@/shared/lib/color';
import type { MapIconName, MapPin, MapPinKind } from '@/shared/map/mapTypes';

import { ICON_PATHS } from './iconPaths';
import { getPinAppearance } from './pinAppearance';
import type { PinCluster } from './pinClusters';

type PinSize = 'dot' | 'pill' | 'selected';

export interface MarkerContent {
  shape: PinSize | 'ring' | 'cluster' | 'user';
  kind?: MapPinKind;
  label?: string;
  name?: string;
  icon?: MapIconName;
  text?: string;
  fillColor?: string;
  /** A CSS image for the ring around a cluster. */
  ringImage?: string;
}

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function getPinContent(pin: MapPin, size: PinSize): MarkerContent {
  const { kind, label, name } = pin;
  if (kind === 'origin' || kind === 'destination') return { shape: 'ring', kind, label };
  const { icon, fillColor } = getPinAppearance(pin);
  if (size === 'dot') return { shape: size, label, fillColor };
  const text = pin.text ?? pin.count?.toString();
  return { shape: size, kind, label, name, icon, fillColor, text };
}

/** The ring is divided among the colours of the cluster's pins. */
export function getClusterContent(
  { pinCount, pinCountsByColor }: PinCluster,
  clusterLabel: string,
): MarkerContent {
  let endTurn = 0;
  const colorStops = Object.entries(pinCountsByColor)
    .sort()
    .map(([color, count]) => {
      endTurn += count / pinCount;
      return `${color} 0 ${endTurn}turn`;
    });
  return {
    shape: 'cluster',
    text: String(pinCount),
    label: `${pinCount} ${clusterLabel}`,
    ringImage: `conic-gradient(${colorStops.join()})`,
  };
}

export function renderContent(element: HTMLElement, content: MarkerContent): void {
  const shape = document.createElement('span');
  shape.className = `shape ${content.shape} ${content.kind ?? ''}`;
  if (content.ringImage) shape.style.setProperty('--ring-image', content.ringImage);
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

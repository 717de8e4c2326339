import { Marker } from 'maplibre-gl';
import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapPoint } from '@/shared/map/mapTypes';

import { renderContent } from './markerContent';
import type { MarkerContent } from './markerContent';

export interface MarkerSpecification {
  key: string;
  point: MapPoint;
  content: MarkerContent;
  zIndex: number;
  offsetPixels?: number;
  isMoveAnimated?: boolean;
  onPress?: () => void;
}

interface MarkerEntry {
  marker: Marker;
  specification: MarkerSpecification;
}

const MOVE_ANIMATION_MS = 900;

/** Returns a function that adds, updates and removes markers to match its argument. */
export function createMarkerSet(map: MapLibreMap): (markers: MarkerSpecification[]) => void {
  const entries = new Map<string, MarkerEntry>();

  return (specifications) => {
    const keys = new Set(specifications.map(({ key }) => key));
    for (const [key, { marker }] of entries) {
      if (keys.has(key)) continue;
      marker.remove();
      entries.delete(key);
    }
    for (const specification of specifications) {
      const entry = entries.get(specification.key);
      if (entry) updateMarker(entry, specification);
      else entries.set(specification.key, addMarker(map, specification));
    }
  };
}

function addMarker(map: MapLibreMap, specification: MarkerSpecification): MarkerEntry {
  const element = document.createElement(specification.content.label ? 'button' : 'div');
  element.className = 'marker';
  element.style.zIndex = String(specification.zIndex);
  renderContent(element, specification.content);
  const marker = new Marker({ element, offset: [0, specification.offsetPixels ?? 0] })
    .setLngLat(specification.point)
    .addTo(map);
  const entry = { marker, specification };
  element.addEventListener('click', (event) => {
    event.stopPropagation();
    entry.specification.onPress?.();
  });
  return entry;
}

function updateMarker(entry: MarkerEntry, next: MarkerSpecification): void {
  const { marker, specification: previous } = entry;
  entry.specification = next;
  if (JSON.stringify(next.content) !== JSON.stringify(previous.content)) {
    renderContent(marker.getElement(), next.content);
    marker.getElement().style.zIndex = String(next.zIndex);
  }
  if (next.point.lat !== previous.point.lat || next.point.lon !== previous.point.lon) {
    if (next.isMoveAnimated) animateMove(marker, next.point);
    else marker.setLngLat(next.point);
  }
  if (next.offsetPixels !== previous.offsetPixels) marker.setOffset([0, next.offsetPixels ?? 0]);
}

function animateMove(marker: Marker, target: MapPoint): void {
  const { lng, lat } = marker.getLngLat();
  const startTime = performance.now();
  const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;

  function renderFrame(): void {
    const elapsedMs = performance.now() - startTime;
    const progress = isMotionReduced ? 1 : Math.min(1, elapsedMs / MOVE_ANIMATION_MS);
    marker.setLngLat([lng + (target.lon - lng) * progress, lat + (target.lat - lat) * progress]);
    if (progress < 1) requestAnimationFrame(renderFrame);
  }

  renderFrame();
}

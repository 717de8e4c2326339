import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapState } from '@/shared/map/mapMessages';
import type { MapPoint } from '@/shared/map/mapTypes';

import { sendMessage } from './bridge';

interface Camera {
  applyTarget: () => void;
  keepContentVisible: () => void;
  zoomToPoint: (point: MapPoint, zoom: number) => void;
}

const DEFAULT_ZOOM = 15;
const MAX_FIT_ZOOM = 16.5;
const MARGIN_PIXELS = 36;
const MIN_VISIBLE_PIXELS = 2 * MARGIN_PIXELS + 48;
const ANIMATION_MS = 450;

export function createCamera(map: MapLibreMap, getState: () => MapState): Camera {
  let isMovedByUser = false;

  /** Returns the heights that are covered, reduced if a sheet leaves too little of the map. */
  function getInsets(): { top: number; bottom: number; height: number } {
    const height = map.getContainer().clientHeight;
    const { padding } = getState();
    const maxInset = Math.max(0, height - MIN_VISIBLE_PIXELS);
    const top = Math.min(padding.top, maxInset);
    return { top, bottom: Math.min(padding.bottom, maxInset - top), height };
  }

  function moveToPoint(center: MapPoint, zoom: number, duration: number): void {
    const { top, bottom } = getInsets();
    map.easeTo({ center, zoom, duration, offset: [0, (top - bottom) / 2] });
  }

  function moveToTarget(duration: number): void {
    const { camera } = getState();
    map.stop();
    isMovedByUser = false;
    if ('center' in camera) {
      moveToPoint(camera.center, camera.zoom ?? map.getZoom(), duration);
      return;
    }
    const { top, bottom, height } = getInsets();
    if (height < MIN_VISIBLE_PIXELS) return;
    const { west, south, east, north } = camera.bounds;
    const sides = { left: MARGIN_PIXELS, right: MARGIN_PIXELS };
    map.fitBounds([west, south, east, north], {
      padding: { ...sides, top: top + MARGIN_PIXELS, bottom: bottom + MARGIN_PIXELS },
      maxZoom: MAX_FIT_ZOOM,
      linear: true,
      duration,
    });
  }

  function revealPoint(point: MapPoint): void {
    const { top, bottom, height } = getInsets();
    const { x, y } = map.project(point);
    const overflowX = getOverflow(x, 0, map.getContainer().clientWidth);
    const overflowY = getOverflow(y, top, height - bottom);
    if (overflowX === 0 && overflowY === 0) return;
    isMovedByUser = true;
    map.panBy([overflowX, overflowY], { duration: ANIMATION_MS });
  }

  function keepContentVisible(): void {
    const { pins, selectedPinId } = getState();
    const selectedPin = pins.find((pin) => pin.id === selectedPinId);
    const isMovingToTarget = !isMovedByUser && map.isMoving();
    if (selectedPin && !isMovingToTarget) revealPoint(selectedPin);
    else if (!isMovedByUser) moveToTarget(ANIMATION_MS);
  }

  function reportViewport(): void {
    const { top, bottom, height } = getInsets();
    // A hidden screen has no size, and so no viewport.
    if (height === 0) return;
    const center = map.unproject([map.getContainer().clientWidth / 2, (height + top - bottom) / 2]);
    const [[west, south], [east, north]] = map.getBounds().toArray();
    const viewport = {
      center: { lat: center.lat, lon: center.lng },
      zoom: map.getZoom(),
      bounds: { west, south, east, north },
      isUserGesture: isMovedByUser,
    };
    sendMessage({ type: 'viewportChange', viewport });
  }

  map.setZoom(DEFAULT_ZOOM);
  map.on('move', (event) => {
    if (event.originalEvent) isMovedByUser = true;
  });
  map.on('moveend', reportViewport);
  map.on('resize', () => {
    if (!isMovedByUser) moveToTarget(0);
  });
  moveToTarget(0);

  return {
    applyTarget: () => moveToTarget(ANIMATION_MS),
    keepContentVisible,
    zoomToPoint(point, zoom) {
      isMovedByUser = true;
      moveToPoint(point, zoom, ANIMATION_MS);
    },
  };
}

/** Returns how far `position` lies outside the range from `start` to `end` and their margins. */
function getOverflow(position: number, start: number, end: number): number {
  return position - Math.min(Math.max(position, start + MARGIN_PIXELS), end - MARGIN_PIXELS);
}

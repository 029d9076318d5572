export const ZOOM_STEP = 2.5;

export type ZoomableProps = {
  url: string;
  label: string;
  zoomed: boolean;
  onZoomChange: (zoomed: boolean) => void;
};

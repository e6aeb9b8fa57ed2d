export type PhotoCameraProps = object;

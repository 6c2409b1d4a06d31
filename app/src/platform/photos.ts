import * as ImagePicker from 'expo-image-picker';
import { shrinkPhoto } from './shrink-photo';

export type PhotoSource = 'camera' | 'library';

export interface Photo {
  /** A JPEG drawn anew, so it holds no location or other camera data. */
  readonly base64: string;
  readonly width: number;
  readonly height: number;
}

const LONG_SIDE = 1600;
const QUALITY = 0.7;

/** The system's picker needs no permission, so none is asked for. Only a standing refusal is honoured. */
export async function isLibraryDenied(): Promise<boolean> {
  return (await ImagePicker.getMediaLibraryPermissionsAsync()).status === 'denied';
}

/** Null when the student backs out. `onPicked` is called before the photo is shrunk, which takes a moment. */
export async function getPhoto(source: PhotoSource, onPicked: () => void): Promise<Photo | 'denied' | null> {
  const denied =
    source === 'camera' ? !(await ImagePicker.requestCameraPermissionsAsync()).granted : await isLibraryDenied();
  if (denied) return 'denied';

  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const asset = (await launch({ mediaTypes: ['images'], cameraType: ImagePicker.CameraType.back })).assets?.[0];
    if (!asset) return null;
    onPicked();
    return await shrinkPhoto(asset.uri, LONG_SIDE, QUALITY);
  } catch (error) {
    // Before Android 10 the camera also asks for storage as it opens.
    if (Object(error).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

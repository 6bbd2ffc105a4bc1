import { ANDROID_RESOURCES, IOS_ASSET_CATALOG } from '../projectFiles';
import type { MarkLayout } from './appMark';

export interface IconFile extends MarkLayout {
  filePath: string;
}

const LAUNCH_MARK_SIZE = 96;
const LEGACY_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

/** An adaptive icon layer is 108 dp, of which a launcher shows the central 72 dp. */
const adaptiveLayer: MarkLayout = { canvasSize: 108, markRatio: 48 / 108 };

export const vectorDrawables: IconFile[] = [
  {
    filePath: `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    ...adaptiveLayer,
  },
  {
    filePath: `${ANDROID_RESOURCES}/drawable/ic_launcher_monochrome.xml`,
    ...adaptiveLayer,
    isMonochrome: true,
  },
  {
    filePath: `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    canvasSize: 24,
    markRatio: 24 / 25,
    isMonochrome: true,
  },
  {
    // Android 12 draws a splash icon at 288 dp and masks it to the central 192 dp.
    filePath: `${ANDROID_RESOURCES}/drawable/launch_mark.xml`,
    canvasSize: 288,
    markRatio: LAUNCH_MARK_SIZE / 288,
  },
];

export const transparentBitmaps: IconFile[] = [
  ...Object.entries(LEGACY_ICON_SIZES).flatMap(([density, canvasSize]) => [
    {
      filePath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      canvasSize,
      markRatio: 2 / 3,
      backdropRadiusRatio: 0.18,
    },
    {
      filePath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      canvasSize,
      markRatio: 2 / 3,
      backdropRadiusRatio: 0.5,
    },
  ]),
  ...[2, 3].map(scale => ({
    filePath: `${IOS_ASSET_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    canvasSize: LAUNCH_MARK_SIZE * scale,
    markRatio: 1,
  })),
];

/** The App Store rejects an icon that has an alpha channel. */
export const opaqueAppIcon: IconFile = {
  filePath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
  canvasSize: 1024,
  markRatio: 2 / 3,
  backdropRadiusRatio: 0,
};

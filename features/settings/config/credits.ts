import type { IconName } from '@/components/Icon';
import { FONTS } from '@/features/editor/config/fonts';

import type { LicenseId } from './licenses';

export interface Credit {
  name: string;
  notice: string;
  licenseId?: LicenseId;
}

interface CreditGroup {
  title: string;
  icon: IconName;
  credits: readonly Credit[];
}

/** Lists the same data sets as `assets/model/NOTICE.md`. */
export const TRAINING_DATA_CREDITS: readonly Credit[] = [
  { name: 'DUTS', notice: 'Wang et al.' },
  { name: 'MSRA10K', notice: 'Cheng et al.' },
  { name: 'HKU-IS', notice: 'Li and Yu' },
  { name: 'AIM-500', notice: 'Li, Zhang and Tao' },
  { name: 'Deep Automatic Portrait Matting', notice: 'Shen et al.' },
  { name: 'EG1800 portraits', notice: 'Shen et al.' },
  { name: 'Clothing Co-Parsing', notice: 'Yang et al.' },
  { name: 'Oxford-IIIT Pet', notice: 'Parkhi et al.' },
  { name: 'PASCAL VOC 2012', notice: 'Everingham et al.' },
  { name: 'Houses', notice: 'Ahmed and Moustafa' },
  { name: 'Scenes (by their file names, INRIA Holidays)', notice: 'Jégou et al.' },
  { name: 'Describable Textures', notice: 'Cimpoi et al.' },
  { name: 'Objects on white (by their file names, BOSS)', notice: 'Brodeur et al.' },
  { name: 'Catalogue photos', notice: 'Myntra' },
  { name: 'Device photos', notice: 'Their manufacturers; collected by Zigbee2MQTT' },
];

export const CREDIT_GROUPS: readonly CreditGroup[] = [
  {
    title: 'Background removal',
    icon: 'zap',
    credits: [
      {
        name: "Cutleaf's own model",
        notice:
          "It starts from the MobileNetV2 weights of Google's Open Images object detector in MediaPipe Objectron. Cutleaf changed those weights and trained them further to cut out subjects.",
        licenseId: 'Apache-2.0',
      },
    ],
  },
  { title: 'Training data', icon: 'database', credits: TRAINING_DATA_CREDITS },
  {
    title: 'Fonts',
    icon: 'type',
    credits: [
      { name: 'Inter', notice: '© 2020 The Inter Project Authors', licenseId: 'OFL-1.1' },
      ...FONTS.map(({ typeface, copyright, license }) => ({
        name: typeface,
        notice: copyright,
        licenseId: license,
      })),
    ],
  },
  {
    title: 'Icons and stickers',
    icon: 'smile',
    credits: [
      { name: 'Feather icons', notice: '© Cole Bemis', licenseId: 'MIT' },
      { name: 'Stickers', notice: 'Drawn for Cutleaf, with lettering set in Poppins.' },
    ],
  },
  {
    title: 'Built with',
    icon: 'code',
    credits: [
      { name: 'React Native', notice: '© Meta Platforms, Inc. and affiliates', licenseId: 'MIT' },
      { name: 'Expo', notice: '© 650 Industries, Inc.', licenseId: 'MIT' },
      { name: 'ONNX Runtime', notice: '© Microsoft Corporation', licenseId: 'MIT' },
      { name: 'React Native Skia', notice: '© Shopify Inc.', licenseId: 'MIT' },
      { name: 'Skia', notice: '© 2011 Google Inc.', licenseId: 'BSD-3-Clause' },
    ],
  },
];

import apache from '@/assets/licenses/apache-2.0.json';
import bsd from '@/assets/licenses/bsd-3-clause.json';
import mit from '@/assets/licenses/mit.json';
import openFont from '@/assets/licenses/ofl-1.1.json';

/** Keyed by SPDX identifier. */
export const LICENSES = {
  'Apache-2.0': { name: 'Apache License 2.0', paragraphs: apache },
  'OFL-1.1': { name: 'SIL Open Font License 1.1', paragraphs: openFont },
  MIT: { name: 'MIT License', paragraphs: mit },
  'BSD-3-Clause': { name: 'BSD 3-Clause License', paragraphs: bsd },
};

export type LicenseId = keyof typeof LICENSES;

export const LICENSE_IDS = Object.keys(LICENSES) as LicenseId[];

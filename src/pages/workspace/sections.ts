import type { IconName } from '../../Components/primitives/Icon';
import type { Section } from '../../store/state/navigationTypes';

export const SECTIONS: Record<Section, { label: string; icon: IconName }> = {
  corpus: { label: 'Corpus', icon: 'file-multiple-outline' },
  schemas: { label: 'Schema Bay', icon: 'code-json' },
  diff: { label: 'Diff', icon: 'compare-horizontal' },
  replay: { label: 'Replay', icon: 'play-circle-outline' },
  patch: { label: 'Patch Lab', icon: 'flask-outline' },
  snapshots: { label: 'Snapshots', icon: 'history' },
  reports: { label: 'Reports', icon: 'file-document-outline' },
  more: { label: 'More', icon: 'dots-horizontal' },
};

export const PRIMARY_SECTIONS: Section[] = ['corpus', 'schemas', 'diff', 'replay'];

/** On a phone, these are behind the More tab. */
export const SECONDARY_SECTIONS = ['patch', 'snapshots', 'reports'] as const;

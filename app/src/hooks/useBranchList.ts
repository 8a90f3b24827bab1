import { type ImportPreview, type ImportSource, MINUTE_MS } from '@orada/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { pickBranchFile } from '../services/jobs/pickBranchFile';
import { useCallable } from './useCallable';

/** Uploading 5 MB takes about this long on a weak mobile connection. */
const PREVIEW_TIMEOUT_MS = 3 * MINUTE_MS;

export interface BranchList {
  source: ImportSource;
  /** Null for pasted text. */
  fileName: string | null;
  preview: ImportPreview;
}

/** Has the server parse pasted text or a picked file. `onLoaded` follows each new source. */
export function useBranchList(onLoaded: () => void) {
  const services = useServices();
  const [branchList, setBranchList] = useState<BranchList | null>(null);
  const previewImport = useCallable('previewJobImport', { timeoutMs: PREVIEW_TIMEOUT_MS });
  const pickFile = useMutation({ mutationFn: () => pickBranchFile(services) });

  function loadSource({ source, fileName }: Omit<BranchList, 'preview'>, sheetName?: string) {
    pickFile.reset();
    previewImport.mutate(
      { source, sheetName },
      {
        onSuccess: (preview) => {
          setBranchList({ source, fileName, preview });
          if (sheetName === undefined) onLoaded();
        },
      },
    );
  }

  return {
    branchList,
    error: pickFile.error ?? previewImport.error,
    /** The kind of source that the server is parsing, if any. */
    pendingKind: previewImport.isPending ? previewImport.variables.source.kind : null,
    loadText: (text: string) => loadSource({ source: { kind: 'text', text }, fileName: null }),
    loadFile: () => pickFile.mutate(undefined, { onSuccess: (file) => file && loadSource(file) }),
    loadSheet: (sheetName: string) => branchList && loadSource(branchList, sheetName),
  };
}

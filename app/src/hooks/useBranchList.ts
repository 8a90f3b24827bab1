import { type ImportSource, MINUTE_MS } from '@orada/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { BranchList } from '../services/jobs/branchList';
import { pickBranchFile } from '../services/jobs/pickBranchFile';
import { useCallable } from './useCallable';

/** Uploading 5 MB takes about this long on a weak mobile connection. */
const PREVIEW_TIMEOUT_MS = 3 * MINUTE_MS;

interface NamedSource {
  source: ImportSource;
  /** Null for pasted text. */
  fileName: string | null;
}

/** Has the server parse pasted text or a picked file. */
export function useBranchList(
  initialList: BranchList | null,
  onLoaded: (list: BranchList) => void,
) {
  const services = useServices();
  const [branchList, setBranchList] = useState(initialList);
  const [loadedSource, setLoadedSource] = useState<NamedSource | null>(null);
  const previewImport = useCallable('previewJobImport', { timeoutMs: PREVIEW_TIMEOUT_MS });
  const pickFile = useMutation({ mutationFn: () => pickBranchFile(services) });

  function loadSource({ source, fileName }: NamedSource, sheetName?: string) {
    pickFile.reset();
    previewImport.mutate(
      { source, sheetName },
      {
        onSuccess: (preview) => {
          const list = { origin: source.kind, fileName, preview };
          setLoadedSource({ source, fileName });
          setBranchList(list);
          onLoaded(list);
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
    loadSheet: (sheetName: string) => loadedSource && loadSource(loadedSource, sheetName),
  };
}

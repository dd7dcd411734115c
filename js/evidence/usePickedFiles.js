import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../services/ServicesContext';

/** Removes the cached copies of `pickedFiles`. A failure is ignored, since the system also clears the cache. */
export function removeCachedCopies(fileService, pickedFiles) {
  return Promise.allSettled(pickedFiles.map(({path}) => fileService.remove(path)));
}

/** Holds the files that a form attaches when it is saved. Those still held when the form closes are removed. */
export function usePickedFiles() {
  const {files: fileService} = useServices();
  const [files, setFiles] = useState([]);

  const removeUnsavedFiles = useEffectEvent(() => removeCachedCopies(fileService, files));
  useEffect(() => {
    return () => {
      removeUnsavedFiles();
    };
  }, []);

  return {
    files,
    addFiles: addedFiles => setFiles(current => [...current, ...addedFiles]),
    removeFile(file) {
      setFiles(current => current.filter(item => item !== file));
      removeCachedCopies(fileService, [file]);
    },
    clearFiles: () => setFiles([]),
  };
}

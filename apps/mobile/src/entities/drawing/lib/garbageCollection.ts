import type { Checkpoint, Manifest, Round } from '../model/records';
import { attemptOperation } from './attemptOperation';
import { IMAGES_DIRECTORY, JOURNALS_DIRECTORY, type DrawingDirectory } from './paths';

function listLayerImagePaths(checkpoint: Checkpoint): string[] {
  return checkpoint.layers.flatMap(layer => layer.imagePath ?? []);
}

export function listImagePaths({ imagePath, checkpoints, branchPoint }: Round): string[] {
  const branchPaths = branchPoint ? [branchPoint.imagePath, ...listLayerImagePaths(branchPoint.checkpoint)] : [];
  return [imagePath, ...checkpoints.flatMap(listLayerImagePaths), ...branchPaths];
}

/** Deletes the images and journals that none of `manifests` refers to. After a failure, the next call deletes them. */
export function deleteUnreferencedFiles({ fileStore, resolvePath }: DrawingDirectory, manifests: Manifest[]): void {
  const rounds = manifests.flatMap(manifest => manifest.rounds);
  const referencedPaths = new Set(rounds.flatMap(round => [round.strokesPath, ...listImagePaths(round)]));
  attemptOperation(() =>
    [IMAGES_DIRECTORY, JOURNALS_DIRECTORY]
      .flatMap(parentPath => fileStore.listDirectory(resolvePath(parentPath)).map(name => `${parentPath}/${name}`))
      .filter(path => !referencedPaths.has(path))
      .forEach(path => fileStore.deletePath(resolvePath(path))),
  );
}

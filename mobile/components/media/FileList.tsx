import { isImage } from '@shelfround/domain';
import type { ReactNode } from 'react';
import type { ShownAttachment } from '@/services/entities/attachments';
import { Panel } from '../layout/Panel';
import { FileItem } from './FileItem';
import { PhotoRow } from './PhotoRow';
import type { PhotoActions } from './PhotoViewer';

type Props = PhotoActions & { files: ShownAttachment[] };

/** Photos as thumbnails, then the other files by name. */
export function FileList({ files, ...actions }: Props): ReactNode {
  const photoIds = files.filter(({ mime }) => isImage(mime)).map(({ id }) => id);
  const documents = files.filter(({ mime }) => !isImage(mime));
  return (
    <>
      {photoIds.length > 0 && <PhotoRow ids={photoIds} {...actions} />}
      {documents.length > 0 && (
        <Panel>
          {documents.map((file) => (
            <FileItem key={file.id} attachment={file} onRemove={actions.onRemove} />
          ))}
        </Panel>
      )}
    </>
  );
}

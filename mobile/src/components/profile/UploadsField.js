import { MEDIA_KIND_RULES } from '@chairwell/common/mediaRules.js';
import { FormField } from '../form/FormField';
import { InlineQueryFallback } from '../media/InlineQueryFallback';
import { UploadList } from '../media/UploadList';

/** Adds items of `kind` to the list that `query` holds. The form value is the unfinished uploads. */
export function UploadsField({ control, kind, query, addLabel }) {
  return (
    <FormField control={control} name={`${kind}Uploads`}>
      {({ value: uploads, onChange }) => {
        function removeUpload(uploadId) {
          onChange(uploads.filter((upload) => upload.id !== uploadId));
        }

        return (
          <>
            <InlineQueryFallback query={query} />
            <UploadList
              kind={kind}
              addLabel={addLabel}
              uploads={uploads}
              storedCount={query.data?.length ?? 0}
              maxCount={MEDIA_KIND_RULES[kind].maxCount}
              onAdd={(newUploads) => onChange([...uploads, ...newUploads])}
              onUploaded={removeUpload}
              onRemove={removeUpload}
            />
          </>
        );
      }}
    </FormField>
  );
}

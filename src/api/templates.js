import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['Template']} Template */

/** Applies a confirmed write to the cached list, so that it shows without another request. */
async function updateCachedTemplates(queryClient, updateItems) {
  if (queryClient.getQueryData(queryKeys.templates)) {
    await queryClient.cancelQueries({ queryKey: queryKeys.templates });
    queryClient.setQueryData(queryKeys.templates, ({ items }) => ({ items: updateItems(items) }));
  }
}

function omitTemplate(templates, templateId) {
  return templates.filter(({ id }) => id !== templateId);
}

/** `data` is `{ items: Template[] }`, most recently used or edited first. */
export function useTemplatesQuery() {
  return useScreenQuery({ queryKey: queryKeys.templates, path: '/templates' });
}

/** Creates or replaces a Template. The client generates its `id`, so a retry adds no duplicate. */
export function useSaveTemplate() {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...exercise }) => http.put(`/templates/${id}`, exercise),
    onSuccess: (template) =>
      updateCachedTemplates(queryClient, (items) => [
        template,
        ...omitTemplate(items, template.id),
      ]),
  });
}

export function useDeleteTemplate() {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(templateId) {
      try {
        await http.delete(`/templates/${templateId}`);
      } catch (error) {
        // A retry after a lost response finds the template already deleted.
        if (error.code !== 'NOT_FOUND') {
          throw error;
        }
      }
    },
    onSuccess: (_response, templateId) =>
      updateCachedTemplates(queryClient, (items) => omitTemplate(items, templateId)),
  });
}

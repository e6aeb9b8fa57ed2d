import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import type { Application, OrderOf, Product } from '../../types';
import { QueryScreen } from '../../../common';

export interface ApplicationFormProps<Name extends Product, Data> {
  options: Data;
  /** The application that is being submitted again. */
  previous?: Application & { order: OrderOf<Name> };
}

interface FormLoaderProps<Name extends Product, Data> {
  product: Name;
  applicationId: string | undefined;
  optionsQuery: UseQueryResult<Data>;
  Form: ComponentType<ApplicationFormProps<Name, Data>>;
}

/** Mounts `Form` once its options, and any earlier application that fills it, have loaded. */
export function FormLoader<Name extends Product, Data>({
  product,
  applicationId,
  optionsQuery,
  Form,
}: FormLoaderProps<Name, Data>) {
  const { t } = useTranslation();
  const previousQuery = useApiQuery(
    '/financing/applications/{id}',
    { path: { id: applicationId ?? '' } },
    { enabled: !!applicationId }
  );
  const title = t(`financing.products.${product as Product}`);
  return (
    <QueryScreen title={title} query={optionsQuery}>
      {(options) =>
        applicationId ? (
          <QueryScreen title={title} query={previousQuery}>
            {(previous) => (
              <Form
                options={options}
                previous={previous as Application & { order: OrderOf<Name> }}
              />
            )}
          </QueryScreen>
        ) : (
          <Form options={options} />
        )
      }
    </QueryScreen>
  );
}

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { listFormSchema } from '../../services/ioc/iocInputs';

export function useListNameForm(defaultName: string): UseFormReturn<{ name: string }> {
  return useForm({
    resolver: standardSchemaResolver(listFormSchema),
    mode: 'onChange',
    defaultValues: { name: defaultName },
  });
}

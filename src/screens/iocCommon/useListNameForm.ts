import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { listFormSchema } from '../../services/ioc/iocInputs';

export function useListNameForm(defaultName: string): UseFormReturn<{ name: string }> {
  return useForm({
    resolver: zodResolver(listFormSchema),
    mode: 'onChange',
    defaultValues: { name: defaultName },
  });
}

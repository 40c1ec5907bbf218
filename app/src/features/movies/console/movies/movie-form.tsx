import type { ListedMovie } from '@faaji/contract/api/cinema-shapes';
import { CERTIFICATES, parseImdbId, parseRating, parseRuntime } from '@faaji/contract/cinema';
import { LIMITS } from '@faaji/contract/limits';
import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { use, useState } from 'react';
import { useChange } from '../../../../api/client';
import { OfferedBox } from '../../../../core/console/offered-box';
import { OpenConsole } from '../../../../core/console/pages';
import { Panel } from '../../../../core/console/panel';
import { ReasonField, reasonGiven } from '../../../../core/console/reason-field';
import { afterSaving, SaveButton } from '../../../../core/console/save-button';
import { UploadField } from '../../../../core/console/upload-field';
import { Checkbox, Choice } from '../../../../ui/choice';
import { Field } from '../../../../ui/field';
import { bind, checkedBy, required } from '../../../../ui/form';

const NEEDED_TEXTS = [
  ['title', required('Enter a title.'), { label: 'Title', maxLength: LIMITS.movieTitleLength }],
  ['genre', required('Enter a genre.'), { label: 'Genre', maxLength: LIMITS.nameLength }],
  ['runtime', checkedBy(parseRuntime), { label: 'Running time', placeholder: '112 min' }],
] as const;

const OPTIONAL_TEXTS = [
  [
    'plot',
    undefined,
    {
      label: 'Plot (optional)',
      multiline: true,
      numberOfLines: 3,
      maxLength: LIMITS.aboutLength,
      onSubmitEditing: undefined,
    },
  ],
  ['rating', checkedBy(parseRating), { label: 'Rating out of 10 (optional)', inputMode: 'decimal' }],
  ['imdb', checkedBy(parseImdbId), { label: 'IMDb address (optional)', autoCapitalize: 'none' }],
] as const;

const NEW_MOVIE = {
  title: '',
  genre: '',
  plot: '',
  certificate: '',
  posterUrl: null,
  trailerUrl: null,
  isImax: false,
  withdrawn: false,
};

function valuesOf(movie?: ListedMovie) {
  const { title, genre, plot, certificate, posterUrl, trailerUrl, isImax, withdrawn } = movie ?? NEW_MOVIE;
  const typed = {
    runtime: String(movie?.runtimeMinutes ?? ''),
    rating: String(movie?.rating ?? ''),
    imdb: movie?.imdbId ?? '',
    reason: '',
  };
  return { ...typed, title, genre, plot, certificate, posterUrl, trailerUrl, isImax, withdrawn };
}

function useMovieForm(movie: ListedMovie | undefined, onSaved: () => void) {
  const { store } = use(OpenConsole);
  const [movieId] = useState(() => movie?.id ?? randomUUID());
  const asCinema = useChange('PUT /stores/:storeId/movies/:movieId', onSaved);
  const asAdmin = useChange('PUT /admin/movies/:movieId', onSaved);
  const form = useForm({
    defaultValues: valuesOf(movie),
    onSubmit({ value: { runtime, rating, imdb, reason, ...rest } }) {
      const body = {
        ...rest,
        runtimeMinutes: valueOf(parseRuntime(runtime)),
        rating: valueOf(parseRating(rating)),
        imdbId: valueOf(parseImdbId(imdb)),
      };
      if (store) asCinema.mutate({ params: { storeId: store.id, movieId }, body });
      else asAdmin.mutate({ params: { movieId }, body: { ...body, reason } });
    },
  });
  return { form, saving: store ? asCinema : asAdmin, isAdmin: !store };
}

export function MovieForm({ movie, onClose }: { movie?: ListedMovie; onClose: () => void }) {
  const { form, saving, isAdmin } = useMovieForm(movie, afterSaving('Movie saved', onClose));
  const [sendingPoster, setSendingPoster] = useState(false);
  const [sendingTrailer, setSendingTrailer] = useState(false);
  const uploads = [
    { name: 'posterUrl', label: 'Poster', type: 'image', onBusyChange: setSendingPoster },
    { name: 'trailerUrl', label: 'Trailer', type: 'video', onBusyChange: setSendingTrailer },
  ] as const;

  const textField = ([name, validators, props]: (typeof NEEDED_TEXTS | typeof OPTIONAL_TEXTS)[number]) => (
    <form.Field key={name} name={name} validators={validators}>
      {(field) => <Field {...bind(field)} {...props} />}
    </form.Field>
  );
  const footer = (
    <SaveButton
      label="Save movie"
      form={form}
      saving={saving}
      uploading={sendingPoster || sendingTrailer}
      whenInvalid="Fix the fields marked above."
    />
  );
  return (
    <Panel title={movie ? 'Edit movie' : 'New movie'} onClose={onClose} footer={footer}>
      {NEEDED_TEXTS.map(textField)}
      <form.Field name="certificate" validators={required('Choose the censors’ age class.')}>
        {({ state, handleChange }) => (
          <Choice
            label="Age class"
            options={CERTIFICATES}
            value={state.value}
            error={state.meta.errors[0]}
            onChange={(value) => handleChange(value)}
          />
        )}
      </form.Field>
      {uploads.map(({ name, ...props }) => (
        <form.Field key={name} name={name}>
          {(field) => <UploadField {...props} value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      ))}
      {OPTIONAL_TEXTS.map(textField)}
      <form.Field name="isImax">
        {(field) => (
          <Checkbox label="Made for IMAX" value={field.state.value} onChange={field.handleChange} />
        )}
      </form.Field>
      {movie && (
        <form.Field name="withdrawn">
          {(field) => <OfferedBox label="On sale. Sold tickets admit either way." field={field} />}
        </form.Field>
      )}
      {isAdmin && (
        <form.Field name="reason" validators={reasonGiven}>
          {(field) => <ReasonField {...bind(field)} />}
        </form.Field>
      )}
    </Panel>
  );
}

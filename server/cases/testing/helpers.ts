import { getCase } from '@notary/core/contract/case-view';
import { addPage, createCase } from '@notary/core/contract/cases';
import { upload } from '../../demo/case-steps';
import { blankPhoto } from '../../testing/cases';

/** The code with which a call was refused, or 'ok'. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    error => error.code ?? Promise.reject(error),
  );

export const view = (person, { id }) => person.call(getCase, { params: { id } });

export const pageRef = async person => upload(person.call, 'page', await blankPhoto());

export const addBlankPage = async (person, params) =>
  person.call(addPage, { params, body: { fileRef: await pageRef(person) } });

export const emptyDraft = (person, office, type = 'contract') =>
  person.call(createCase, { body: { type, officeId: office.id } });

export const offered = caseView =>
  Object.fromEntries(
    caseView.actions.map(({ action, closed }) => [action, closed?.code ?? 'open']),
  );

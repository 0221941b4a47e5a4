import { assignAccount, fillField, fillSearch } from './steps';

const CONVERSATION = /Harbor Ready-Mix/;
const CUSTOMER = ['Customers', /Coastal Batch/];
const COLLEAGUE = ['Settings', 'Desk accounts', /theo.lindqvist/];
const ORDER = ['Top-ups', /HR-7720/];

export const deskEntries = assignAccount('desk', [
  { name: 'inbox', steps: [], hasQuery: true, canBeEmpty: true },
  { name: 'inbox-resolved', steps: ['Resolved'] },
  { name: 'search', steps: ['Search'] },
  { name: 'search-results', steps: ['Search', fillSearch('tracker')] },
  { name: 'conversation', steps: [CONVERSATION], hasQuery: true },
  { name: 'conversation-unassigned', steps: [/Summit Concrete/] },
  { name: 'conversation-assigned', steps: [/Coastal Batch/] },
  { name: 'conversation-empty', steps: ['Customers', /Lakeside Concrete/, 'Open conversation'] },
  { name: 'conversation-resolved', steps: ['Resolved', /Prairie Mix/] },
  { name: 'conversation-saved-replies', steps: [CONVERSATION, fillField('Write', '/track')] },
  {
    name: 'conversation-note',
    steps: [CONVERSATION, 'Note', fillField('Write', 'Ship a spare fuse.'), 'Attach'],
  },
  { name: 'conversation-record', steps: [CONVERSATION, /HR-8834/] },
  { name: 'conversation-actions', steps: [CONVERSATION, 'More actions'] },
  { name: 'conversation-handover', steps: [CONVERSATION, 'More actions', 'Hand over'] },

  { name: 'customers', steps: ['Customers'], hasQuery: true, canBeEmpty: true, hasSearch: true },
  { name: 'customer', steps: CUSTOMER, hasQuery: true },
  { name: 'customer-unrated', steps: ['Customers', CONVERSATION] },
  { name: 'customer-password', steps: [...CUSTOMER, /priya.nair/, 'Reset password'] },
  { name: 'customer-price', steps: [...CUSTOMER, 'Monthly price'] },
  {
    name: 'customer-new',
    steps: ['Customers', 'New customer'],
    form: { submitLabel: 'Create manager', edit: ['Full name', 'Jo Marsh'] },
  },

  { name: 'top-ups', steps: ['Top-ups'], hasQuery: true, canBeEmpty: true },
  { name: 'top-ups-applied', steps: ['Top-ups', 'Applied'] },
  { name: 'top-up', steps: ORDER },
  { name: 'top-up-payment', steps: [...ORDER, 'Mark paid'] },
  { name: 'top-up-rejection', steps: [...ORDER, 'Reject'] },

  { name: 'settings', steps: ['Settings'] },
  { name: 'prices', steps: ['Settings', 'Prices'], hasQuery: true },
  { name: 'opening-hours', steps: ['Settings', 'Opening hours'], hasQuery: true },
  { name: 'saved-replies', steps: ['Settings', 'Saved replies'], hasQuery: true, canBeEmpty: true },
  {
    name: 'saved-reply',
    steps: ['Settings', 'Saved replies', /tracker-restart/],
    form: { submitLabel: 'Save reply', edit: ['Shortcut', 'restart'], isSubmittable: true },
  },
  {
    name: 'saved-reply-deletion',
    steps: ['Settings', 'Saved replies', /tracker-restart/, 'Delete'],
  },
  { name: 'accounts', steps: ['Settings', 'Desk accounts'], hasQuery: true },
  { name: 'account-actions', steps: COLLEAGUE },
  { name: 'account-deactivation', steps: [...COLLEAGUE, 'Deactivate'] },
  { name: 'account-new', steps: ['Settings', 'Desk accounts', 'New account'] },
]);

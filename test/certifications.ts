import type { Certification } from '../src/domain/models';

const BANK_SIZES = { fullLength: 65, questionCount: 120, freeQuestionCount: 40 };

export const CLOUD_PRACTITIONER: Certification = {
  ...BANK_SIZES,
  id: 'clf-c02',
  code: 'CLF-C02',
  name: 'Cloud Practitioner',
  passMarkPct: 70,
  timeLimitMin: 90,
  domains: [
    { id: 'clf-1', name: 'Cloud concepts', weightPct: 24 },
    { id: 'clf-2', name: 'Security and compliance', weightPct: 30 },
    { id: 'clf-3', name: 'Cloud technology and services', weightPct: 34 },
    { id: 'clf-4', name: 'Billing, pricing and support', weightPct: 12 },
  ],
};

export const SOLUTIONS_ARCHITECT: Certification = {
  ...BANK_SIZES,
  id: 'saa-c03',
  code: 'SAA-C03',
  name: 'Solutions Architect Associate',
  passMarkPct: 72,
  timeLimitMin: 130,
  domains: [
    { id: 'saa-1', name: 'Secure architectures', weightPct: 30 },
    { id: 'saa-2', name: 'Resilient architectures', weightPct: 26 },
    { id: 'saa-3', name: 'High-performing architectures', weightPct: 24 },
    { id: 'saa-4', name: 'Cost-optimized architectures', weightPct: 20 },
  ],
};

export const CERTIFICATIONS = [CLOUD_PRACTITIONER, SOLUTIONS_ARCHITECT];
